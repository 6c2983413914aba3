import { generatePhone, type Owner } from './owner';
import { ADDRESSES, toInstant } from './sampleData';

/** Creates four jobs today. The last three cross the city twice, so that reordering saves driving. */
export const createWorkday = async (owner: Owner) => {
  const service = await owner.createService();
  const createStop = async (name: string, address: object, start: string) => {
    const phoneE164 = generatePhone();
    const client = await owner.createClient({ name, address, phoneE164 });
    const job = await owner.createJob(client, service, toInstant(start));
    return { client, job, phoneE164 };
  };
  return {
    service,
    tom: await createStop('Tom Becker', ADDRESSES.pocitos, '08:00'),
    priya: await createStop('Priya Nair', ADDRESSES.carrasco, '10:00'),
    elena: await createStop('Elena Ruiz', ADDRESSES.prado, '12:30'),
    ken: await createStop('Ken Ito', ADDRESSES.malvin, '15:00'),
  };
};
