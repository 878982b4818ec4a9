import { z } from 'zod';

import { attributeTypes, readApplication, readElement } from '../accessibility';
import type { Bridge } from '../bridge/bridge';

const TEXT_ROLES = ['AXTextArea', 'AXTextField', 'AXComboBox'];

const applicationSchema = z.object({ AXFocusedUIElement: attributeTypes.element });
const roleSchema = z.object({ AXRole: attributeTypes.string });

/** False for a view that may read only key codes, such as a virtual machine's screen. */
export async function isTextFieldFocused(bridge: Bridge, processId: number): Promise<boolean> {
  const application = await readApplication(bridge, processId, applicationSchema);
  const element = await readElement(bridge, application?.AXFocusedUIElement ?? null, roleSchema);
  return element !== null && TEXT_ROLES.includes(element.AXRole);
}
