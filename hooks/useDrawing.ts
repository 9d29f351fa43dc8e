import { useCallback, useEffect, useState } from 'react';

import { findFeature } from '@/db/queries/features';
import type { Feature } from '@/db/types';
import type { FeatureKind } from '@/domain/entities';
import { measureGeometry } from '@/domain/geometry/geodesy';
import {
  buildGeometry,
  draftSchema,
  restoreDrawing,
  startDrawing,
  startEditing,
  type Draft,
  type Drawing,
} from '@/domain/map/drawing';

import { useDevice, useUserServices } from './useServices';

export type FeatureFields = Pick<Feature, 'name' | 'objectType' | 'status'>;

interface DrawingSession<Content extends Draft = Drawing> {
  drawing: Content;
  /** The edited feature as it was when editing began, for conflict detection. */
  original: Feature | null;
}

export type DrawingEditor = ReturnType<typeof useDrawing>;

/** The project's drawing in progress. Every step is stored, so it survives a restart. */
export function useDrawing(projectId: string) {
  const { db, drafts, writer } = useUserServices();
  const { crashReporter } = useDevice();
  const draftKey = `drawing:${projectId}`;
  const [session, setSession] = useState((): DrawingSession | null => {
    const stored = drafts.get<DrawingSession<Draft>>(draftKey);
    return stored && { ...stored, drawing: restoreDrawing(stored.drawing) };
  });

  useEffect(() => {
    try {
      if (session?.drawing.vertices.length) {
        drafts.set(
          draftKey,
          { ...session, drawing: draftSchema.parse(session.drawing) },
          projectId,
        );
      } else {
        drafts.remove(draftKey);
      }
    } catch (error) {
      // The drawing stays on screen; if storage is full, saving it reports that to the user.
      crashReporter.captureError(error);
    }
  }, [session, drafts, draftKey, projectId, crashReporter]);

  const update = useCallback((change: (drawing: Drawing) => Drawing) => {
    setSession((current) => {
      if (!current) return null;
      const drawing = change(current.drawing);
      return drawing === current.drawing ? current : { ...current, drawing };
    });
  }, []);

  function writeFeature({ drawing, original }: DrawingSession, fields: FeatureFields): string {
    const geometry = buildGeometry(drawing);
    if (!geometry) throw new Error('Cannot save a drawing without vertices.');
    const shape = { geometry, ...measureGeometry(geometry) };
    if (original && findFeature(db, original.id)) {
      writer.update('feature', original.id, shape, original);
      return original.id;
    }
    const { name, objectType, status } = fields;
    const payload = { ...shape, kind: drawing.kind, name, objectType, status };
    return writer.create('feature', projectId, payload);
  }

  return {
    drawing: session?.drawing ?? null,
    original: session?.original ?? null,
    update,
    start: (kind: FeatureKind) => setSession({ drawing: startDrawing(kind), original: null }),
    edit: (feature: Feature) => setSession({ drawing: startEditing(feature), original: feature }),
    discard: () => setSession(null),
    /** Returns the feature's id. `fields` are used unless the edited feature still exists. */
    save(fields: FeatureFields): string {
      if (!session) throw new Error('No drawing is in progress.');
      const featureId = writer.transaction(() => {
        drafts.remove(draftKey);
        return writeFeature(session, fields);
      });
      setSession(null);
      return featureId;
    },
  };
}
