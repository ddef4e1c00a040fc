import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { MEDIA_RULES, type MediaRule } from '@waterspot/core/media/rules';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { MediaField } from '@/components/media/MediaField';
import { useAttachments } from '@/hooks/forms/useAttachments';
import { dropDraftsOf } from '@/stores/drafts';
import { serveApi } from './support/api';

/** The documents folder: each file's name, and the address that it was copied from. */
const mockKept = new Map<string, string>();
let mockKeys = 0;

jest.mock('@/utils/writeKey', () => ({ newWriteKey: () => `key${++mockKeys}` }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
// A photo's address is its size, such as `4000x3000`.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const [width, height] = uri.split('x').map(Number);
      let size = { width, height };
      const context = {
        resize: (to: typeof size) => ((size = to), context),
        release() {},
        renderAsync: async () => ({
          ...size,
          release() {},
          saveAsync: async ({ format }: { format: string }) => ({ uri: `${size.width}x${size.height}.${format}` }),
        }),
      };
      return context;
    },
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  Directory: class {
    create() {}
  },
  File: class {
    uri: string;
    size = 6_400_000;
    constructor(...parts: string[]) {
      this.uri = parts.at(-1)!;
    }
    get exists() {
      return mockKept.has(this.uri);
    }
    copy = async (to: { uri: string }) => void mockKept.set(to.uri, this.uri);
    delete = () => mockKept.delete(this.uri);
  },
}));

const picker = jest.mocked(Picker);
const photo = (uri = '800x600') => ({ uri, type: 'image' as const, width: 0, height: 0 });
const video = (duration: number) => ({ uri: 'clip', type: 'video' as const, width: 0, height: 0, duration });

function permit(granted: boolean) {
  const answer = { granted } as Picker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(answer);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(answer);
}

async function picked(assets: Picker.ImagePickerAsset[], rule: MediaRule = MEDIA_RULES.post, initialIds?: string[]) {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const { result } = renderHook(() => useAttachments('draft', rule, initialIds));
  await act(() => result.current.pick('library'));
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  dropDraftsOf('guest');
  permit(true);
});

test('photos are re-encoded, and only large ones are resized to a 2048 long edge', async () => {
  await picked([photo('4000x3000'), photo('3024x4032'), photo('800x600')]);
  expect([...mockKept.values()]).toEqual(['2048x1536.jpeg', '1536x2048.jpeg', '800x600.jpeg']);
});

test.each([
  [10_070, []],
  [10_100, ['tooLong']],
  [0, ['noLength']],
])('a phone gives a length in milliseconds: %d', async (duration, problems) => {
  const { current } = await picked([video(duration)]);
  expect(current.problems).toEqual(problems);
  expect(current.items).toHaveLength(1 - problems.length);
});

test('of 11 photos 10 are taken', async () => {
  const { current } = await picked(Array.from({ length: 11 }, () => photo()));
  expect([current.items.length, current.problems]).toEqual([10, ['tooMany']]);
});

test('a retry sends only what is missing, with time for its size', async () => {
  const result = await picked([photo(), photo()]);
  let posts = 0;
  const requests = serveApi(({ method }) =>
    method === 'head' ? {} : ++posts === 2 ? 'offline' : { status: 201, body: { id: `p${posts}` } },
  );
  await act(() => expect(result.current.upload()).rejects.toMatchObject({ code: 'offline' }));
  await act(() => expect(result.current.upload()).resolves.toEqual(['p1', 'p3']));
  expect(requests[0]!.timeout).toBe(230_000);
});

test("an edit keeps the item's files that were not removed, and a required file is asked for", async () => {
  const result = await picked([], MEDIA_RULES.spot, ['pold']);
  await act(() => expect(result.current.upload()).resolves.toEqual(['pold']));
  act(() => result.current.remove(result.current.items[0]!));
  await act(() => expect(result.current.upload()).rejects.toMatchObject({ code: 'media_required' }));
});

test("the copies go with their file, and with their member's drafts", async () => {
  const result = await picked([photo(), photo()]);
  act(() => result.current.remove(result.current.items[0]!));
  expect(mockKept.size).toBe(1);
  act(() => dropDraftsOf('guest'));
  expect(mockKept.size).toBe(0);
});

test('the library opens without a permission, which would also stop iOS from converting videos', async () => {
  permit(false);
  await picked([]);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalled();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied camera offers the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const Form = () => <MediaField attachments={useAttachments('draft', MEDIA_RULES.spot)} />;
  permit(false);
  render(<Form />);
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }, { timeout: 20_000 }));
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
