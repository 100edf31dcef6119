export default {
  map: {
    zoomIn: 'Přiblížit',
    zoomOut: 'Oddálit',
  },
};
