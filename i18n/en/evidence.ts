export const evidence = {
  title: 'Photo and scan evidence',
  none: 'None yet',
  noGaps: 'No gaps',
  gapAt: 'Gap at {{stretch}}',
  gapTotal: '{{count}} gaps, {{length}}',
  andMore: '{{list}} and {{count}} more',
  unusable_one: '1 photo or scan does not count: it has no accurate position on this route.',
  unusable_other:
    '{{count}} photos or scans do not count: they have no accurate position on this route.',
  layer: 'Evidence gaps',
  layerHint: 'Red where a photo or scan is missing, longest first',
  layerNotice: 'Red: no photo or scan',
  hint: {
    gapTitle: 'No photo at {{stretch}}',
    gap_one: 'Take one there while the trench is still open.',
    gap_other: 'The nearest of {{count}} gaps. Take photos while the trench is still open.',
    hereTitle: 'No photo of this spot yet',
    here: 'Take one at least every {{interval}} while the trench is still open.',
  },
  confirm: {
    title_one: 'This route has a gap',
    title_other: 'This route has {{count}} gaps',
    message: 'There is no photo or scan for {{length}}:\n{{stretches}}',
    confirm: 'Mark documented anyway',
  },
} as const;
