/** What iOS shows when it asks for a permission. Android uses its own words. */
export const PERMISSION_PROMPTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Fieldturn uses your position to place notes and find your fields.',
    NSCameraUsageDescription: 'Fieldturn uses the camera to add photos to your notes.',
    NSPhotoLibraryUsageDescription: 'Fieldturn adds the photos that you pick to your notes.',
  },
  bg: {
    NSLocationWhenInUseUsageDescription:
      'Fieldturn използва позицията ви, за да поставя бележки и да намира полетата ви.',
    NSCameraUsageDescription: 'Fieldturn използва камерата, за да добавя снимки към бележките ви.',
    NSPhotoLibraryUsageDescription: 'Fieldturn добавя избраните от вас снимки към бележките ви.',
  },
  cs: {
    NSLocationWhenInUseUsageDescription:
      'Fieldturn používá vaši polohu k umístění poznámek a nalezení vašich polí.',
    NSCameraUsageDescription: 'Fieldturn používá fotoaparát k přidání fotek do poznámek.',
    NSPhotoLibraryUsageDescription: 'Fieldturn přidá vybrané fotky do vašich poznámek.',
  },
  ro: {
    NSLocationWhenInUseUsageDescription:
      'Fieldturn vă folosește poziția pentru a plasa notițe și a vă găsi parcelele.',
    NSCameraUsageDescription: 'Fieldturn folosește camera pentru a adăuga fotografii la notițe.',
    NSPhotoLibraryUsageDescription: 'Fieldturn adaugă la notițe fotografiile pe care le alegeți.',
  },
};
