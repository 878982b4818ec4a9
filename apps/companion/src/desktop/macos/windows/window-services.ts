import type { MacContext } from '../mac-context';
import { ContentRects } from './content-rects';
import { WindowDirectory } from './window-directory';
import { WindowElements } from './window-elements';
import { WindowFocus } from './window-focus';

export interface WindowServices {
  directory: WindowDirectory;
  elements: WindowElements;
  focus: WindowFocus;
  contentRects: ContentRects;
}

export function createWindowServices(context: MacContext, ownProcessId: number): WindowServices {
  const directory = new WindowDirectory(context.bridge, ownProcessId);
  const elements = new WindowElements(context.bridge);
  const focus = new WindowFocus(context, directory, elements);
  return { directory, elements, focus, contentRects: new ContentRects(context, elements) };
}
