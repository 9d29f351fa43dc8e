export const model = {
  viewer: '3D model',
  gestures: 'Drag to rotate. Use two fingers to move and zoom.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  resetView: 'Reset view',
  opening: 'Opening the model…',
  texturesOmitted: 'Shown without textures',
  cannotShow: 'This model cannot be shown here',
  openElsewhere: 'Open in another app',
  reason: {
    tooLarge: 'It is larger than {{limit}}, which is too much for the viewer on a phone.',
    compressed: 'It is compressed in a way that this viewer cannot unpack.',
    unreadable: 'The file is damaged, empty or in a form that this viewer does not know.',
  },
} as const;
