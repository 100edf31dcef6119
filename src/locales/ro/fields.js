export default {
  map: {
    zoomIn: 'Măriți',
    zoomOut: 'Micșorați',
  },
};
