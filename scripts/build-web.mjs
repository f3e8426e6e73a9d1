import { run, whenChanged } from './cached.mjs';

await whenChanged(['core', 'mobile', 'package-lock.json'], 'dist/.web', () => {
  console.log('Building the app for the browser...');
  run('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'mobile',
  });
});
