import {Dimensions, Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {SharedFile} from '../services/files';
import {copyForHandover, locate} from './files';

/** Android's own line between phones and tablets, in dp. */
const ANDROID_TABLET_SIDE = 600;

async function attachment({path, name, mimeType}: SharedFile) {
  const copy = await copyForHandover(locate(path), name);
  return {url: encodeURI(`file://${copy}`), type: mimeType};
}

/**
 * Without a default messaging app, the library sends an Android user to the
 * Play Store. A tablet can have a messaging app and still no default.
 */
async function mayOpenStore(): Promise<boolean> {
  const {width, height} = Dimensions.get('screen');
  return (
    Platform.OS === 'android' &&
    (Math.min(width, height) >= ANDROID_TABLET_SIDE ||
      !(await Linking.canOpenURL('sms:')))
  );
}

export async function share(file: SharedFile): Promise<void> {
  await Share.open({...(await attachment(file)), failOnCancel: false});
}

export async function shareText(text: string): Promise<void> {
  await Share.open({message: text, failOnCancel: false});
}

/** Where texting is not set up, the share sheet offers the other chat apps. */
export async function message(file: SharedFile, text: string): Promise<void> {
  if (await mayOpenStore()) {
    return share(file);
  }
  await Share.shareSingle({
    ...(await attachment(file)),
    social: Social.Sms,
    // iOS never settles without a message; Android throws without a recipient.
    message: text,
    recipient: '',
  }).catch(() => share(file));
}
