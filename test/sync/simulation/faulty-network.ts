import { dropReply, interceptRequests } from '../../support/transport';

/** Applies `faults` to the phones' requests in turn. */
export function createFaultyNetwork(phones, faults: string[]) {
  const remainingFaults = [...faults];
  const delayedRequests = [];
  const killedPhones = new Set();

  async function applyFault(phone, sendRequest) {
    // A request on the wire reaches the server even if the phone has aborted it.
    const send = () => sendRequest({ signal: undefined });
    const fault = remainingFaults.shift();

    if (fault === 'delayRequest' || fault === 'repeatRequest') delayedRequests.push(send);
    if (fault === 'delayRequest' || fault === 'dropRequest')
      throw new TypeError('Network request failed');
    if (fault === 'loginPage') return new Response('<html>Accept the terms</html>');
    if (fault === 'killInFlight') {
      killedPhones.add(phone);
      await phone.kill();
    }
    return fault === 'dropReply' || fault === 'killInFlight' ? dropReply(send) : send();
  }

  for (const phone of phones) interceptRequests(phone, '', (send) => applyFault(phone, send));

  return {
    async deliverDelayedRequests(count = Infinity) {
      for (const send of delayedRequests.splice(0, count)) await (await send()).text();
    },
    async relaunchKilledPhones() {
      for (const phone of killedPhones) {
        killedPhones.delete(phone);
        await phone.relaunch();
      }
    },
    stopFaults() {
      remainingFaults.length = 0;
    },
  };
}
