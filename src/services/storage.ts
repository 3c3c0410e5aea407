import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Unencrypted device storage. The session token never goes here. */
export const storage = createAsyncStorage('bohni');
