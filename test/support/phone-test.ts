import { test as apiTest } from './api-test';
import { createPhone } from './phone';

/** The API `test`, with phones that are signed in as `athlete` and killed afterwards. */
export const test = apiTest.extend({
  async openPhone({ server, athlete }, provide) {
    const phones = [];
    await provide(async (options) => {
      const phone = createPhone(server, options);
      phones.push(phone);
      await phone.signIn(athlete);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.kill()));
  },
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
