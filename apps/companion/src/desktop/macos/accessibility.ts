import type { Point, Size } from '@remote-mac/protocol';
import { z } from 'zod';

import type { Bridge } from './bridge/bridge';
import { pointSchema, sizeSchema } from './bridge/message-values';

const MAX_SEARCH_DEPTH = 12;
const MAX_SEARCHED_ELEMENT_COUNT = 200;

const elementIdSchema = z.object({ elementId: z.int() }).transform(({ elementId }) => elementId);

/** Attribute types. Apps omit attributes and give them other types, so each has a fallback. */
export const attributeTypes = {
  string: z.string().catch(''),
  /** Some apps report a boolean as 0 or 1. */
  boolean: z.coerce.boolean(),
  number: z.number().catch(0),
  point: pointSchema.catch({ x: 0, y: 0 }),
  size: sizeSchema.catch({ width: 0, height: 0 }),
  element: elementIdSchema.nullable().catch(null),
  elements: z.array(elementIdSchema).catch([]),
};

const treeNodeSchema = z.object({
  AXRole: attributeTypes.string,
  AXSubrole: attributeTypes.string,
  AXChildren: attributeTypes.elements,
});

export type Element<Schema> = z.infer<Schema> & { elementId: number };

/** Reads the attributes that `schema` names. Elements that no longer exist are omitted. */
export async function readElements<Schema extends z.ZodObject>(
  bridge: Bridge,
  elementIds: number[],
  schema: Schema,
): Promise<Element<Schema>[]> {
  if (elementIds.length === 0) return [];
  const names = Object.keys(schema.shape);
  const { values } = await bridge.sendRequest('readAttributes', { elementIds, names });
  return elementIds.flatMap((elementId, rowIndex) => {
    const row = values[rowIndex] ?? [];
    if (row.every((value) => value === null)) return [];
    const attributes = Object.fromEntries(names.map((name, index) => [name, row[index]]));
    return [{ ...schema.parse(attributes), elementId }];
  });
}

export async function readElement<Schema extends z.ZodObject>(
  bridge: Bridge,
  elementId: number | null,
  schema: Schema,
): Promise<Element<Schema> | null> {
  const [element] = await readElements(bridge, elementId === null ? [] : [elementId], schema);
  return element ?? null;
}

export async function readApplication<Schema extends z.ZodObject>(
  bridge: Bridge,
  processId: number,
  schema: Schema,
): Promise<Element<Schema> | null> {
  const { elementId } = await bridge.sendRequest('getApplicationElement', { processId });
  return readElement(bridge, elementId, schema);
}

export async function writeAttribute(
  bridge: Bridge,
  elementId: number,
  name: string,
  value: boolean | Point | Size,
): Promise<void> {
  await bridge.sendRequest('writeAttribute', { elementId, name, value });
}

/** Searches breadth-first, within limits that keep it out of a large document's content. */
export async function findDescendant(
  bridge: Bridge,
  rootId: number,
  isMatch: (element: Element<typeof treeNodeSchema>) => boolean,
): Promise<Element<typeof treeNodeSchema> | null> {
  let levelIds = [rootId];
  let remainingCount = MAX_SEARCHED_ELEMENT_COUNT;
  for (let depth = 0; depth <= MAX_SEARCH_DEPTH && levelIds.length > 0; depth += 1) {
    const elements = await readElements(bridge, levelIds, treeNodeSchema);
    const match = elements.find(isMatch);
    if (match) return match;
    remainingCount -= levelIds.length;
    levelIds = elements.flatMap(({ AXChildren }) => AXChildren).slice(0, remainingCount);
  }
  return null;
}
