export { giveLike } from './give';
