import { type APIRequestContext, expect } from '@playwright/test';
import { parseTime } from '@test/fakeServer/builders';

/** A signed-in member who calls the real API, to build a test's start state and check its result. */
export class Account {
  member;

  constructor(
    private readonly request: APIRequestContext,
    readonly organizationCode: string,
    readonly token: string,
  ) {}

  async send(method: string, path: string, data?: object) {
    const response = await this.request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.token}` },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  get = (path: string) => this.send('GET', path);
  post = (path: string, data?: object) => this.send('POST', path, data);
  patch = (path: string, data: object) => this.send('PATCH', path, data);
}

/** The dev server's routes. */
export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  async signIn(organizationCode: string, email: string) {
    const response = await this.request.post('/dev/tokens', {
      data: { organizationCode, email },
    });
    const account = new Account(
      this.request,
      organizationCode,
      (await response.json()).token,
    );
    account.member = await account.get('/me');
    return account;
  }

  async signInToDemo(
    label: 'Worker' | 'Supervisor' | 'Admin' | 'New organization',
  ) {
    const account = (await this.listRecords('accounts')).find(
      (item) => item.label === label,
    );
    return this.signIn(account.organizationCode, account.email);
  }

  async listRecords(kind: 'accounts' | 'mail' | 'pushes') {
    return (await (await this.request.get(`/dev/${kind}`)).json()).items;
  }

  /** Returns the admin of an organization that has not been set up. */
  async createEmptyOrganization() {
    const adminEmail = 'grace.okafor@example.org';
    const response = await this.request.post('/dev/organizations', {
      data: { adminEmail },
    });
    return this.signIn((await response.json()).organizationCode, adminEmail);
  }

  /** Returns a Chicago organization with one unit and one position, the defaults of its members and shifts. */
  async createOrganization() {
    const admin = await this.createEmptyOrganization();
    await admin.patch('/organization', {
      name: 'Pine Harbor Fire Rescue',
      timeZone: 'America/Chicago',
      payPeriodStart: '2027-01-03',
    });
    const unit = await admin.post('/units', { name: 'Station 1' });
    const position = await admin.post('/positions', { name: 'Paramedic' });

    return {
      admin,
      unit,
      position,
      createMember: async (displayName: string, overrides = {}) => {
        const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.org`;
        await admin.post('/members', {
          displayName,
          email,
          unitIds: [unit.id],
          positionIds: [position.id],
          ...overrides,
        });
        return this.signIn(admin.organizationCode, email);
      },
      /** Creates a PTO type counted in hours, gives `account` an opening balance of it, and returns the type's id. */
      createBalance: async (account: Account, name: string, amount: number) => {
        const { id: ptoTypeId } = await admin.post('/pto-types', {
          name,
          unit: 'hours',
        });
        await admin.post(`/members/${account.member.id}/pto-adjustments`, {
          ptoTypeId,
          amount,
          reason: 'Opening balance',
        });
        return ptoTypeId;
      },
      /** `start` and `end` are `parseTime` times. A null assignee makes an open shift. */
      createShift: (
        assignee: Account | null,
        start: string,
        end: string,
        overrides = {},
      ) =>
        admin.post('/shifts', {
          unitId: unit.id,
          positionId: position.id,
          start: parseTime(start),
          end: parseTime(end),
          assigneeId: assignee?.member.id,
          ...overrides,
        }),
    };
  }
}
