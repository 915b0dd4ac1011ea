import type { View } from 'react-native';

import type { OutputFile } from './files';

/** The system share sheet. Each method also resolves when the player dismisses the sheet. */
export interface ShareGateway {
  shareText(text: string): Promise<void>;
  shareFile(file: OutputFile): Promise<void>;
  /** Renders `view` to a PNG without metadata and shares it. */
  shareViewImage(view: View, fileName: string): Promise<void>;
}
