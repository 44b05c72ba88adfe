import { AxiosError } from 'axios';

/** Answers the app's requests from `handlers`. By default it stores sync items and fails other routes. */
export class FakeServer {
  requests = [];
  sessions = [];
  itemsByUserId = new Map();
  handlers = {
    'POST /sync': ({ body, session }) => this.handleSync(body, session),
    'POST /auth/refresh': ({ session }) => ({ ...session, serverTime: new Date().toISOString() }),
    'GET /vehicles': () => [],
  };

  listItems(userId) {
    if (!this.itemsByUserId.has(userId)) {
      this.itemsByUserId.set(userId, []);
    }
    return this.itemsByUserId.get(userId);
  }

  handleSync({ cursor, items }, session) {
    const stored = this.listItems(session.user.id);
    const results = items.map(item => {
      const isDuplicate = stored.some(({ id }) => id === item.id);
      if (!isDuplicate) {
        stored.push(item);
      }
      return { id: item.id, outcome: isDuplicate ? 'duplicate' : 'accepted' };
    });
    const records = stored.slice(Math.max(0, cursor - 1));
    return { results, records, cursor: stored.length + 1, serverTime: new Date().toISOString() };
  }

  /** Makes a route answer with an error body. */
  refuse(route, status, code, fieldErrors = []) {
    this.handlers[route] = ({ config }) => {
      const response = { status, config, data: { code, message: code, fieldErrors } };
      throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    };
  }

  sendRequest = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const session = this.sessions.find(
      ({ token }) => config.headers.Authorization === `Bearer ${token}`,
    );
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ route, body });
    if (!this.handlers[route]) {
      this.refuse(route, 404, 'not_found');
    }
    return {
      status: 200,
      config,
      headers: {},
      data: await this.handlers[route]({ body, session, config }),
    };
  };
}
