const sensor = {
  isSensorAvailable: jest.fn(async () => ({ available: false })),
  createKeys: jest.fn(async () => ({ publicKey: 'public key' })),
  deleteKeys: jest.fn(async () => ({ keysDeleted: true })),
  createSignature: jest.fn(),
};

/** For tests of src/native/: every instance of react-native-biometrics is this one. */
module.exports = jest.fn(() => sensor);
