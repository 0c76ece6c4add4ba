export const apiPort = Number(process.env.API_PORT ?? 8000);
export const previewPort = Number(process.env.PREVIEW_PORT ?? 8081);

export const apiUrl = `http://localhost:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/houselights_dev';
