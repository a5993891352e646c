import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  uri: string;
  /** Zero when the system does not say. */
  size: number;
  /** What a form upload takes. */
  part: Blob;
}

// React Native's FormData takes a description of a file where a browser's takes the file.
export const toPicked = (
  name: string,
  size = 0,
  { uri, file, mimeType }: { uri: string; file?: File; mimeType?: string },
): PickedFile => ({
  name,
  uri,
  size,
  part: file ?? ({ uri, name: 'upload', type: mimeType ?? 'application/octet-stream' } as unknown as Blob),
});

async function pickDocuments(type: string | string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return assets?.map((asset) => toPicked(asset.name, asset.size, asset)) ?? [];
}

export const pickFile = async (type: string | string[]): Promise<PickedFile | undefined> =>
  (await pickDocuments(type, false))[0];

export async function pickPhotos(): Promise<PickedFile[]> {
  // In a browser the photo picker rejects the whole choice if one file is no picture.
  if (Platform.OS === 'web') return pickDocuments('image/*', true);
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (
    assets?.map((asset, index) => toPicked(asset.fileName ?? `#${index + 1}`, asset.fileSize, asset)) ?? []
  );
}
