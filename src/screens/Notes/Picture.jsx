import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/index.js';
import { colours, radii, space } from '../../constants/theme.js';
import { useOnline, useServices, useWorkspace } from '../../store/context.js';
import { pictureUri } from '../../store/photos/pictures.js';

export const PictureFrame = ({ icon, style, children }) => (
  <View style={[styles.frame, style]}>
    {icon && <Icon name={icon} size={28} colour={colours.green} />}
    {children}
  </View>
);

/** A photo that is out of this phone's reach shows `missingText`. */
export function Picture({ photo: { localUri, remoteKey }, alt, missingText, style }) {
  const { mediaStore } = useServices();
  const { files } = useWorkspace();
  const online = useOnline();
  const [uri, setUri] = useState();

  // An upload is looked for again when the connection returns.
  useEffect(() => {
    let wanted = true;
    pictureUri({ files, mediaStore }, { localUri, remoteKey })
      .catch(() => null)
      .then((found) => wanted && setUri(found));
    return () => {
      wanted = false;
    };
  }, [files, mediaStore, localUri, remoteKey, online]);

  if (uri === null)
    return (
      <PictureFrame icon="cloud-offline-outline" style={style}>
        {missingText && (
          <AppText kind="small" centred style={styles.missing}>
            {missingText}
          </AppText>
        )}
      </PictureFrame>
    );

  return (
    <PictureFrame style={style}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={alt}
          // Android would otherwise decode all 2048 pixels for each thumbnail.
          resizeMethod="resize"
          onError={() => setUri(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.cell,
    backgroundColor: colours.greenWash,
  },
  missing: { padding: space.lg },
});
