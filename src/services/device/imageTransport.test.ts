import { imageTransport } from './imageTransport';

test('an upload part has the name and type that Android requires', async () => {
  const formData = new FormData();
  const appendPart = jest.spyOn(formData, 'append');

  await imageTransport.appendImage(formData, 'file', { uri: 'file:///receipt.jpg' });

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///receipt.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
