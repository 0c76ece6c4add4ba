import * as devAddresses from '../../scripts/addresses';

/** Set USE_DEV_SERVERS to run against a running `npm run dev` instead of starting new servers. */
export const usesDevServers = Boolean(process.env.USE_DEV_SERVERS);

const PORT_OFFSET = usesDevServers ? 0 : 1000;

export const apiPort = devAddresses.apiPort + PORT_OFFSET;
export const previewPort = devAddresses.previewPort + PORT_OFFSET;
export const apiUrl = `http://localhost:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

const databaseAddress = new URL(devAddresses.databaseUrl);
databaseAddress.pathname += '_e2e';
export const databaseUrl = databaseAddress.href;
