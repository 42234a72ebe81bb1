import { shareModule } from '../../../test/nativeFakes/deviceModules';
import { shareSheet } from './shareSheet';

it('shares a percent-encoded file URL', async () => {
  shareModule.open.mockResolvedValue({ success: true });
  await shareSheet.shareFile('/cache/Zoë #1.csv', 'text/csv');
  expect(shareModule.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/Zo%C3%AB%20%231.csv'],
    type: 'text/csv',
  });
});

it('resolves when the user cancels', async () => {
  shareModule.open.mockResolvedValue({ success: false });
  await expect(shareSheet.shareFile('/cache/a.csv', 'text/csv')).resolves.toBeUndefined();
});

it('rejects when sharing fails', async () => {
  shareModule.open.mockRejectedValue(new Error('not_available'));
  await expect(shareSheet.shareFile('/cache/a.csv', 'text/csv')).rejects.toThrow('not_available');
});
