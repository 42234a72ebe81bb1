import { readText } from './projectFiles';

// The fakes in test/nativeFakes assume these changes. Native code is matched only as text.

const SOURCE_PATHS = {
  htmlToPdf: 'react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  imagePicker: 'react-native-image-picker/ios/ImagePickerManager.mm',
  sound: 'react-native-sound/ios/RNSound.mm',
  tcpSocket:
    'react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java',
  zeroconf:
    'react-native-zeroconf/android/src/main/java/com/balthazargronon/RCTZeroconf/nsd/NsdServiceImpl.java',
};

function findInstalledLines(library: keyof typeof SOURCE_PATHS, code: string) {
  return readText(`node_modules/${SOURCE_PATHS[library]}`)
    .split('\n')
    .filter(line => line.includes(code));
}

it.each([
  ['zeroconf', 'makes no reverse DNS lookup', '.getHostName()'],
  ['tcpSocket', 'does not bind the process to a network', 'bindProcessToNetwork'],
  ['tcpSocket', 'starts no timer thread for a dial', 'new ScheduledThreadPoolExecutor'],
  ['sound', 'mixes without the Bluetooth option', 'AVAudioSessionCategoryOptionAllowBluetooth'],
  ['htmlToPdf', 'does not log the report', '$options'],
] as const)('the installed %s %s', (library, _description, removedCode) => {
  expect(findInstalledLines(library, removedCode)).toEqual([]);
});

it.each([
  ['imagePicker', 'checks the camera permission', '[self checkPermission:'],
  ['tcpSocket', 'emits close after a failed connect', 'tcpEvtListener.onClose(cId, e)'],
] as const)('the installed %s %s', (library, _description, addedCode) => {
  expect(findInstalledLines(library, addedCode)).toHaveLength(1);
});
