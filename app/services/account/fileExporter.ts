import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ExportFile {
  name: string;
  format: 'json' | 'csv';
  content: string;
}

export interface FileExporter {
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes the copies that sharing left on the phone. */
  deleteFiles(): void;
}

const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const fileExporter: FileExporter = {
  // The file outlives this call, because on Android the receiving app reads it afterwards.
  async shareFile({ name, format, content }) {
    const file = new File(getExportDirectory(), `${name}.${format}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
  deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
