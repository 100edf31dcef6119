export default {
  title: 'Import a file',
  previewTitle: 'Check the import',
  choose: 'Choose a file',
  chooseOther: 'Choose another file',
  guide: {
    boundaries: {
      title: 'Field boundaries',
      text: 'From your farm program, a GIS or Google Earth. Crops in year columns come along.',
    },
    history: {
      title: 'Crop history',
      text: 'A sheet of field names, years and crops, in any layout. It fills the fields that you already have.',
    },
    promise:
      'Files of up to {{limit}} MB are read on this phone. Nothing changes until you confirm.',
  },
  reading: 'Reading the file',
  nothingChanged: 'Nothing was changed.',
  unnamed: 'Unnamed',
  nameColumn: 'Column with field names',
  row: 'Row {{number}}',
  column: 'Column {{number}}',
  onePart: 'one part',
  showAll: 'Show all {{total}}',
  counts: {
    new: 'New fields',
    matched: 'Matched',
    cells: 'Cells',
    skipped: 'Skipped',
  },
  groups: {
    ambiguous: {
      title: 'Which field is meant?',
      text: 'Tap a name to choose. Until then it is skipped.',
    },
    unmatched: {
      title: 'Not matched',
      text: 'These are skipped. Tap one to match it to a field.',
    },
    new: {
      title: 'New fields',
      text: 'Tap one to leave it out, or if you have it already.',
    },
    matched: {
      title: 'Matched fields',
      text: "They get the file's crops, and keep their names and boundaries.",
    },
  },
  goesTo: 'Your field: {{names}}',
  savedAs: 'saved as {{name}}',
  repaired: 'boundary repaired',
  target: {
    all: 'All of these',
    new: 'Add as a new field',
    skip: 'Leave out',
  },
  crops: {
    title: 'Unknown crops',
    text: 'Say once what each one is, and the rotation rules will apply to it.',
    question: 'Which crop is this, in the whole file?',
    keep: 'Keep as typed',
    kept: 'Kept as typed',
    drop: 'Leave these cells out',
    dropped: 'Left out',
    cells_one: '{{count}} cell',
    cells_other: '{{count}} cells',
  },
  changes: 'Cells that will change',
  conflicts: {
    title: 'Already filled',
    text: 'The file has another crop here. Yours stays unless you overwrite it.',
    overwrite: "Overwrite with the file's crops",
  },
  confirm: 'Import',
  done: 'Imported. New fields: {{fields}}. Cells: {{cells}}.',
  obstacles: {
    excess:
      'An account holds at most {{limit}} fields, and this file would pass that by {{excess}}. Leave some out.',
    onlyConflicts: 'The file differs only in cells that are already filled.',
    nothingNew: 'The file has nothing new for the matched fields.',
    nothingUsable: 'Everything in this file is skipped. The reasons are below.',
    nothingMatched:
      'No name matches one of your fields yet. Check the column with the names, or match them below.',
    noFields:
      'A sheet has no boundaries, so it only fills fields that you have. Draw your fields or import their boundaries first.',
  },
  reasons: {
    ambiguous: 'The name is used more than once',
    'no-such-field': 'No field of yours has this name',
    'left-out': 'Left out by you',
    'no-name': 'No field name',
    'no-year': 'The crop has no year that can be read',
    'extra-cells': 'More cells than the header has columns',
    'second-crop': 'A second crop for {{year}}: {{crop}}',
    'other-table': 'A table that seems to hold no crops',
    'no-boundary': 'No boundary: empty, a point or an open line',
    'bad-coordinates': 'Its coordinates cannot be read',
    'not-degrees': 'Its coordinates are not in degrees',
    'too-few-points': 'Fewer than 3 points',
    'too-many-points': 'More than {{points}} points',
    'crosses-itself': 'Boundary crosses itself too much to be repaired',
    'too-small': 'Smaller than {{least}}',
    'too-large': 'Larger than {{most}}',
    'no-season': 'Not read as the main crop of a harvest year',
    'only-figures': 'Figures, but no crops',
  },
  export: {
    title: 'Export or print',
    subtitle: 'Files hold every field and season',
    print: {
      title: 'Print or save as PDF',
      detail: 'Six seasons on A4, in crop colours',
    },
    xlsx: {
      title: 'Excel workbook (XLSX)',
      detail: 'The grid in colour, with areas and season totals',
    },
    csv: {
      title: 'Plain table (CSV)',
      detail: 'The same figures, for any program',
    },
    geojson: {
      title: 'Boundaries (GeoJSON)',
      detail: 'With crop history, for maps and farm programs',
    },
    saved: 'Saved: {{name}}',
  },
  headings: {
    title: 'Crop rotation',
    field: 'Field',
    area: 'Area ({{unit}})',
    total: 'Total',
    crop: 'Crop',
    totals: 'Season totals ({{unit}})',
    plan: 'Plan',
  },
  errors: {
    'file-too-large':
      'This file is larger than {{limit}} MB. Export only your own farm from its program.',
    'unpacked-too-large':
      'Unpacked, this file is larger than {{limit}} MB. Save only the crops or the boundaries in a new file.',
    'too-many-cells':
      'This file has too many rows and columns. Copy the table of crops into a new one.',
    'empty-file': 'This file is empty.',
    damaged: 'This file is damaged or incomplete. Save or download it again.',
    'broken-quote':
      'A quotation mark in row {{row}} is out of place. Correct it, or save the sheet as XLSX.',
    'not-unicode':
      'The text in this file is not Unicode, so names would be garbled. Save it again in UTF-8 (in Excel, as “CSV UTF-8” or XLSX).',
    'old-excel':
      'This is an old or password-protected Excel file. Save it as XLSX with no password.',
    shapefile:
      'This is a shapefile. In your farm program or QGIS, save it as GeoJSON or KML in WGS 84 (EPSG:4326).',
    'projected-coordinates':
      'The coordinates are in metres, not degrees. Export the file again in WGS 84 (EPSG:4326).',
    'unknown-format':
      "This kind of file can't be read. Save a sheet as XLSX or CSV, and boundaries as GeoJSON, KML or KMZ.",
    'no-table':
      'No table of crops by harvest year was found. It needs a header such as “Field, 2025, 2026” or “Field, Year, Crop”.',
    'no-boundaries': 'This file holds no boundaries.',
    'farm-changed':
      'Your fields have just changed, so nothing was imported. Check the preview and try again.',
    'not-saved': 'The file could not be saved there. Try another folder.',
  },
};
