// One module, so that the browser fetches the parsers as one piece.
export { prepareFile, prepareTree } from './bringIn';
export { printable } from './print';
export { safeName, writeMarkdown } from './takeOut';
