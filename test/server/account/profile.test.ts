import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { downloadImage, uploadImage } from '../../factories/media.ts';
import { buyPlans, createClassPack, createProduct } from '../../factories/shop.ts';
import { createMember } from '../../factories/users.ts';

const PROFILE = {
  firstName: 'Núria',
  lastName: 'Muñoz',
  phone: '+34 611 222 333',
  birthDate: '1988-02-29',
  email: 'nuria@example.com',
};

test('saves the personal data and e-mail address', async () => {
  const member = await createMember();

  await callApi(member, 'PUT', '/me/profile', PROFILE);

  expect(await callApi(member, 'GET', '/me')).toMatchObject(PROFILE);
});

test.each([
  ['email', 'nuria@'],
  ['birthDate', '2015-01-01'],
])('refuses %s %s and names the field', async (field, value) => {
  const response = await sendRequest(await createMember(), 'PUT', '/me/profile', { ...PROFILE, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { details: { field } } });
});

test('a new avatar deletes the previous one', async () => {
  const member = await createMember();
  const previousImageId = await uploadImage(member);
  await callApi(member, 'PUT', '/me/avatar', { imageId: previousImageId });

  await callApi(member, 'PUT', '/me/avatar', { imageId: await uploadImage(member) });

  expect((await downloadImage(member, previousImageId)).status).toBe(404);
});

test("refuses another member's upload as avatar", async () => {
  const imageId = await uploadImage(await createMember());

  const response = await sendRequest(await createMember(), 'PUT', '/me/avatar', { imageId });

  expect(response.body.code).toBe('image_unavailable');
});

test('counts the orders that wait at reception', async () => {
  const member = await createMember();
  await buyPlans(member, [await createProduct(), await createProduct({ name: 'Towel' })]);
  await buyPlans(member, [await createClassPack()]);

  expect(await callApi(member, 'GET', '/me/pickup-count')).toEqual({ pickupCount: 1 });
});
