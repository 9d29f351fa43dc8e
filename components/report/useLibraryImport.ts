import { useMutation } from '@tanstack/react-query';

import { MAX_REPORT_PHOTO_COUNT } from '@/domain/report';
import { useDevice } from '@/hooks/useServices';
import type { DraftSession } from '@/services/reports/draftSession';

/** Adds the photos that the user picks. Resolves to those that failed; the others are kept. */
export function useLibraryImport(session: DraftSession) {
  const { photoLibrary } = useDevice();
  return useMutation({
    async mutationFn() {
      // Android may kill the app while the system picker is open.
      session.flush();
      const limit = MAX_REPORT_PHOTO_COUNT - session.state.getState().photos.length;
      const failures: { name: string; error: unknown }[] = [];
      for (const source of await photoLibrary.pickPhotos({ limit })) {
        await session
          .addPhoto(source)
          .catch((error) => failures.push({ name: source.name, error }));
      }
      return failures;
    },
  });
}

export type LibraryImport = ReturnType<typeof useLibraryImport>;
