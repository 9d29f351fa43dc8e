import { useQuery } from '@tanstack/react-query';

import { MAX_MODEL_BYTES, type ModelFormat } from '@/domain/modelFormats';
import { decodeModel, type ModelResult } from '@/services/model/model';

import { useDevice } from './useServices';

/** Decodes the file at `path`, which must not change. The model is released on unmount. */
export function useModel(path: string, format: ModelFormat) {
  const { files } = useDevice();
  return useQuery({
    queryKey: ['model', path, format],
    async queryFn(): Promise<ModelResult> {
      const sizeBytes = (await files.getSize(path)) ?? 0;
      if (sizeBytes > MAX_MODEL_BYTES) return { isDecoded: false, reason: 'tooLarge' };
      return decodeModel(await files.readBytes(path), format);
    },
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
  });
}
