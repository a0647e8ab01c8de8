const { withInfoPlist } = require('expo/config-plugins');

/** A controller file ends in `.faderloom.json`, so both systems treat it as JSON. */
const SYSTEM_TYPE_IDENTIFIERS = [
  'public.json',
  'com.apple.property-list',
  'public.comma-separated-values-text',
  'public.zip-archive',
];

/** Other products' formats, which iOS does not know unless an app declares them. */
const IMPORTED_TYPES = [
  { extension: 'tosc', description: 'TouchOSC layout' },
  { extension: 'touchosc', description: 'TouchOSC Mk1 layout' },
  { extension: 'expressionmap', description: 'Cubase expression map' },
  { extension: 'reabank', description: 'Reaticulate bank' },
];

/**
 * Android matches by MIME type, because a content: URI need not hold a file name. It reports the
 * extensions above and `.plist` as application/octet-stream.
 */
const MIME_TYPES = [
  'application/json',
  'application/octet-stream',
  'application/zip',
  'text/comma-separated-values',
  'text/csv',
];

function addIntentFilters(config) {
  const intentFilters = [
    ...(config.android.intentFilters ?? []),
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
    { action: 'SEND', category: ['DEFAULT'], data: MIME_TYPES.map((mimeType) => ({ mimeType })) },
  ];
  return { ...config, android: { ...config.android, intentFilters } };
}

/** Lets other apps hand over the files that Import reads. */
module.exports = function withDocumentTypes(config) {
  return withInfoPlist(addIntentFilters(config), (mod) => {
    const declarations = IMPORTED_TYPES.map(({ extension, description }) => ({
      UTTypeIdentifier: `${mod.ios.bundleIdentifier}.imported.${extension}`,
      UTTypeDescription: description,
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': [extension] },
    }));
    mod.modResults.UTImportedTypeDeclarations = declarations;
    mod.modResults.CFBundleDocumentTypes = [
      {
        CFBundleTypeName: 'Controller',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          ...SYSTEM_TYPE_IDENTIFIERS,
          ...declarations.map((declaration) => declaration.UTTypeIdentifier),
        ],
      },
    ];
    // iOS then hands over a copy, which needs no security-scoped access.
    mod.modResults.LSSupportsOpeningDocumentsInPlace = false;
    return mod;
  });
};
