import { readFileSync } from 'node:fs';

import type { APIRequestContext } from '@playwright/test';

import { apiUrl } from './addresses';
import type { Account } from './devApi';

/** Uploads `count` different photos that were taken now at `position`, and returns the items. */
export async function uploadPhotos(
  request: APIRequestContext,
  account: Account,
  count: number,
  position?: { lat: number; lng: number },
) {
  const items: { id: string }[] = [];
  for (let number = 1; number <= count; number++) {
    const name = `stage_${String(number).padStart(2, '0')}.jpg`;
    const buffer = readFileSync(`server/dev/seed/images/${name}`);
    const response = await request.post(`${apiUrl}/media`, {
      headers: { Authorization: `Bearer ${account.token}` },
      multipart: {
        file: { name, mimeType: 'image/jpeg', buffer },
        takenAt: new Date().toISOString(),
        ...(position && { lat: position.lat, lng: position.lng }),
      },
      failOnStatusCode: true,
    });
    items.push(await response.json());
  }
  return items;
}

/** Uploads and shares `count` photos of the event at `position`. */
export async function sharePhotos(
  request: APIRequestContext,
  account: Account,
  count: number,
  position: { lat: number; lng: number },
) {
  const items = await uploadPhotos(request, account, count, position);
  await request.post(`${apiUrl}/media/batch-update`, {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { ids: items.map((item) => item.id), visibility: 'public' },
    failOnStatusCode: true,
  });
  return items;
}
