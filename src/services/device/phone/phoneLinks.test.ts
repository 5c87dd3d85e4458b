import {Linking} from 'react-native';
import {phoneLinks} from './phoneLinks';

test('rejects with an error code when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(phoneLinks.openUrl('mailto:studio@example.com')).rejects.toMatchObject({
    code: 'linkOpenFailed',
  });
});
