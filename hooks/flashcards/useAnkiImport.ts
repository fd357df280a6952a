import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';

import type { AnkiPackage } from '@/domain/anki/ankiTypes';
import {
  assertWithinLimit,
  ImportLimitError,
  type ImportLimitName,
} from '@/domain/anki/importLimits';
import type { CardContent } from '@/domain/records/cardSchema';
import { useAppDispatch } from '@/hooks/useStore';
import { addCards } from '@/store/flashcards/cards';

type ImportState =
  | { step: 'idle' }
  | { step: 'reading' | 'saving'; progress: number }
  | { step: 'failed'; reason: ImportLimitName | 'unreadable' }
  | { step: 'parsed'; ankiPackage: AnkiPackage; hasSaveFailed?: boolean };

type AnkiImport = {
  state: ImportState;
  pickFile: () => Promise<void>;
  savePack: (ankiPackage: AnkiPackage) => Promise<void>;
  cancelImport: () => void;
};

/** On a phone, `uri` is the picker's copy in the cache. On the web, `file` is set instead. */
async function readPickedFile({ file, uri, size = 0 }: DocumentPickerAsset): Promise<Uint8Array> {
  const source = file ?? new File(uri);
  try {
    assertWithinLimit('fileBytes', size);
    return new Uint8Array(await source.arrayBuffer());
  } finally {
    if ('delete' in source) source.delete();
  }
}

export function useAnkiImport(onSaved: (packId: string, cardCount: number) => void): AnkiImport {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const abortControllerRef = useRef<AbortController>(undefined);
  const isPickerOpenRef = useRef(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Aborts the running task, if any, and returns the signal of the next one. */
  function startTask(): AbortSignal {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    return abortControllerRef.current.signal;
  }

  async function pickFile(): Promise<void> {
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    const signal = startTask();
    try {
      // Anki packages have no registered MIME type.
      const { assets } = await getDocumentAsync({ type: '*/*', base64: false }).finally(() => {
        isPickerOpenRef.current = false;
      });
      const asset = assets?.[0];
      if (!asset) return;

      const onProgress = (progress: number): void => setState({ step: 'reading', progress });
      onProgress(0);
      const bytes = await readPickedFile(asset);
      const { parseAnkiPackage } = await import('@/services/anki/parseAnkiPackage');
      const ankiPackage = await parseAnkiPackage(bytes, {
        fileName: asset.name,
        onProgress,
        signal,
      });
      if (!signal.aborted) setState({ step: 'parsed', ankiPackage });
    } catch (error) {
      const reason = error instanceof ImportLimitError ? error.limitName : 'unreadable';
      if (!signal.aborted) setState({ step: 'failed', reason });
    }
  }

  async function savePack(ankiPackage: AnkiPackage): Promise<void> {
    const signal = startTask();
    const onProgress = (progress: number): void => setState({ step: 'saving', progress });
    onProgress(0);
    const { title, cards } = ankiPackage;
    const contents = cards.map((card): CardContent => ({ ...card, textFormat: 'plain' }));
    try {
      const packId = await dispatch(
        addCards({ title, source: 'anki' }, contents, { onProgress, signal }),
      );
      onSaved(packId, cards.length);
    } catch {
      if (!signal.aborted) setState({ step: 'parsed', ankiPackage, hasSaveFailed: true });
    }
  }

  function cancelImport(): void {
    abortControllerRef.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, pickFile, savePack, cancelImport };
}
