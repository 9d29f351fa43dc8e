import type { evidence as english } from '../en/evidence';
import type { Translation } from '../types';

export const evidence: Translation<typeof english> = {
  title: 'Foto- und Scannachweis',
  none: 'Noch keiner',
  noGaps: 'Keine Lücken',
  gapAt: 'Lücke bei {{stretch}}',
  gapTotal: '{{count}} Lücken, {{length}}',
  andMore: '{{list}} und {{count}} weitere',
  unusable_one: '1 Aufnahme zählt nicht: Sie hat keine genaue Position auf dieser Trasse.',
  unusable_other:
    '{{count}} Aufnahmen zählen nicht: Sie haben keine genaue Position auf dieser Trasse.',
  layer: 'Nachweislücken',
  layerHint: 'Rot, wo ein Foto oder Scan fehlt, die längsten zuerst',
  layerNotice: 'Rot: Nachweis fehlt',
  hint: {
    gapTitle: 'Kein Foto bei {{stretch}}',
    gap_one: 'Fotografieren Sie dort, solange der Graben offen ist.',
    gap_other: 'Die nächste von {{count}} Lücken. Fotografieren Sie, solange der Graben offen ist.',
    hereTitle: 'Noch kein Foto von dieser Stelle',
    here: 'Fotografieren Sie mindestens alle {{interval}}, solange der Graben offen ist.',
  },
  confirm: {
    title_one: 'Diese Trasse hat eine Lücke',
    title_other: 'Diese Trasse hat {{count}} Lücken',
    message: 'Für {{length}} fehlt ein Foto oder Scan:\n{{stretches}}',
    confirm: 'Trotzdem markieren',
  },
};
