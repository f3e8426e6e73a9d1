export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/src/schema/index.ts',
  out: './server/migrations',
};
