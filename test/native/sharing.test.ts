import {nativeFiles} from './support/nativeFiles';
import {PHONES, startPhone, type Phone} from './support/phone';

const sticker = {
  path: 'stickers/1.png',
  name: 'Cat.png',
  mimeType: 'image/png',
};

async function phone(os: Phone, {width = 390, canText = true} = {}) {
  const {RNFSManager, files} = nativeFiles();
  const RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn().mockResolvedValue({success: true}),
    shareSingle: jest.fn().mockResolvedValue([false, '']),
  };
  const pick = jest.fn();
  const {Dimensions, Linking} = startPhone(os, {
    RNFSManager,
    RNShare,
    RNDocumentPicker: {pick},
  });
  jest.spyOn(Dimensions, 'get').mockReturnValue({width, height: 1000});
  Linking.canOpenURL.mockResolvedValue(canText);
  const adapters = {
    ...require('../../src/native/files'),
    ...require('../../src/native/share'),
    ...require('../../src/native/documentPicker'),
  };
  await adapters.phoneFiles.write(sticker.path, 'a cat', 'utf8');
  const sharedPath = () => {
    const [options] = RNShare.open.mock.lastCall;
    return decodeURIComponent(new URL(options.url ?? options.urls[0]).pathname);
  };
  return {...adapters, ...RNShare, pick, files, sharedPath};
}

describe.each(PHONES)('sharing on %s', os => {
  it.each([
    ['Zoë’s cat 🦊.png', 'Zoë’s cat 🦊.png'],
    ['../3/4 #1 100%?.png', '--3-4 -1 100--.png'],
  ])('hands over a copy in the cache for %s', async (name, safeName) => {
    const {share, sharedPath, files} = await phone(os);
    await share({...sticker, name});
    await share({...sticker, name});
    expect(sharedPath()).toBe(`/Caches/handover/${safeName}`);
    expect(String(files.get(sharedPath()))).toBe('a cat');
  });

  it('discards the copies and keeps the original', async () => {
    const {share, discardHandovers, files} = await phone(os);
    await share(sticker);
    await discardHandovers();
    expect([...files.keys()]).toEqual(['/Documents/local/stickers/1.png']);
  });

  it('hands over text as a message, with nothing attached', async () => {
    const {shareText, open} = await phone(os);
    await shareText('piecewise://activity/J8MP-76W9');
    expect(open).toHaveBeenCalledWith({
      message: 'piecewise://activity/J8MP-76W9',
      failOnCancel: false,
    });
  });

  it('treats cancelling as no error', async () => {
    const {share, shareText, open, pickFile, pick} = await phone(os);
    open.mockResolvedValue({success: false});
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    await expect(share(sticker)).resolves.toBeUndefined();
    await expect(shareText('A link')).resolves.toBeUndefined();
    await expect(pickFile()).resolves.toBeUndefined();
  });

  it('gives the messaging app a message and a recipient', async () => {
    const {message, shareSingle, open} = await phone(os);
    await message(sticker, 'Look!');
    expect(shareSingle.mock.lastCall[0]).toMatchObject({
      social: 'sms',
      url: 'file:///Caches/handover/Cat.png',
      message: 'Look!',
      recipient: '',
    });
    expect(open).not.toHaveBeenCalled();
  });

  it('falls back on the share sheet where texting fails', async () => {
    const {message, shareSingle, sharedPath} = await phone(os);
    shareSingle.mockRejectedValue(new Error('Sms services is not available.'));
    await message(sticker, 'Look!');
    expect(sharedPath()).toBe('/Caches/handover/Cat.png');
  });
});

it.each([{canText: false}, {width: 800}])(
  'keeps a child out of the Play Store on an Android device with %j',
  async device => {
    const {message, shareSingle, open} = await phone('android', device);
    await message(sticker, 'Look!');
    expect(shareSingle).not.toHaveBeenCalled();
    expect(open).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['ios', 'file:///Inbox/Zo%C3%AB%20%231.json', '/Inbox/Zoë #1.json', 2],
  ['android', 'content://drive/doc%3A7', 'content://drive/doc%3A7', 2],
  ['android', 'content://drive/doc%3A7', 'content://drive/doc%3A7', null],
] as const)('reads a file picked on %s as %s', async (os, uri, path, size) => {
  const {pickFile, pick, files} = await phone(os);
  files.set(path, Buffer.from('{}'));
  pick.mockResolvedValue([{uri, size}]);
  const picked = await pickFile();
  expect([picked.bytes, await picked.readText()]).toEqual([2, '{}']);
});

it('reports a picker that fails', async () => {
  const {pickFile, pick} = await phone('android');
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(pickFile()).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
});
