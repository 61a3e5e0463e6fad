export { PlaceName } from './PlaceName';
export { Portrait } from './Portrait';
export { TypeIcon } from './TypeIcon';
