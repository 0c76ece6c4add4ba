// Starts the API with its demo data and the browser preview, and stops both when either exits.
// Arguments go to the API's dev command: `npm run dev -- --reset` starts from an empty database.
import { concurrently } from 'concurrently';

import { apiPort, apiUrl, previewPort, previewUrl } from './addresses';

const apiArguments = ['--port', apiPort, ...process.argv.slice(2)].join(' ');

console.log(`Preview: ${previewUrl}\nAPI:     ${apiUrl}/docs\n`);

const { result } = concurrently(
  [
    { name: 'api', cwd: 'server', command: `poetry run python -m dev serve ${apiArguments}` },
    {
      name: 'preview',
      command: `expo start dev --web --port ${previewPort}`,
      env: {
        EXPO_PUBLIC_API_BASE_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { prefix: 'name', prefixColors: ['magenta', 'cyan'], killOthersOn: ['failure', 'success'] },
);

// The failing command has already printed its reason.
result.catch(() => {
  process.exitCode = 1;
});
