export type { Standing, Store } from './store';
export { grantPlus } from './subscriptions';
