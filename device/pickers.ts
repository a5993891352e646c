import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface PickedFile {
  name: string;
  uri: string;
  /** Zero when the system does not say. */
  size: number;
  /** What a form upload takes. */
  part: Blob;
}

// React Native's FormData takes a description of a file where a browser's takes the file.
const toPicked = (
  name: string,
  size = 0,
  { uri, file, mimeType }: { uri: string; file?: File; mimeType?: string },
): PickedFile => ({
  name,
  uri,
  size,
  part: file ?? ({ uri, name: 'upload', type: mimeType ?? 'application/octet-stream' } as unknown as Blob),
});

export async function pickFile(type: string): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset && toPicked(asset.name, asset.size, asset);
}

export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (
    assets?.map((asset, index) => toPicked(asset.fileName ?? `#${index + 1}`, asset.fileSize, asset)) ?? []
  );
}
