import type { APIRequestContext } from '@playwright/test';

import { apiUrl } from './addresses';

export interface Account {
  email: string;
  password: string;
  token: string;
  user: { id: string; displayName: string };
}

interface EventOptions {
  artists?: string[];
  title?: string;
  venue?: string;
  city?: string;
  lat?: number;
  lng?: number;
  type?: 'concert' | 'festival';
  startsInMinutes?: number;
  durationMinutes?: number;
}

/** Arranges server state for a test, through the API and its dev routes. */
export class DevApi {
  constructor(private readonly request: APIRequestContext) {}

  async send(method: string, path: string, options: { account?: Account; data?: object } = {}) {
    const response = await this.request.fetch(apiUrl + path, {
      method,
      data: options.data,
      headers: options.account && { Authorization: `Bearer ${options.account.token}` },
      failOnStatusCode: true,
    });
    return (await response.text()) === '' ? null : response.json();
  }

  createMember(data: { displayName?: string; role?: 'moderator' } = {}): Promise<Account> {
    return this.send('POST', '/dev/members', { data });
  }

  /** Creates a published event, live by default, at a position that no other test uses. */
  async createEvent(options: EventOptions = {}) {
    const data = {
      artists: ['The Test Pilots'],
      lat: 40 + Math.random() * 5,
      lng: -100 + Math.random() * 10,
      ...options,
    };
    const event: { id: string; artistIds: string[]; venueId: string } = await this.send(
      'POST',
      '/dev/events',
      { data },
    );
    return { ...event, lat: data.lat, lng: data.lng };
  }

  async importHistory(account: Account, csv: string) {
    await this.request.post(`${apiUrl}/history-imports/commit`, {
      multipart: { file: { name: 'shows.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) } },
      headers: { Authorization: `Bearer ${account.token}` },
      failOnStatusCode: true,
    });
  }

  /** Signs in as the demo login whose label matches `label`. */
  async getDemoAccount(label: RegExp): Promise<Account> {
    const logins: { label: string; email: string; password: string }[] = await this.send(
      'GET',
      '/dev/logins',
    );
    const login = logins.find((candidate) => label.test(candidate.label));
    if (!login) {
      throw new Error(`No demo login has a label that matches ${label}`);
    }
    const { email, password } = login;
    return {
      email,
      password,
      ...(await this.send('POST', '/auth/password', { data: { email, password } })),
    };
  }
}
