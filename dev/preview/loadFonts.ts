import regularUrl from '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf';
import mediumUrl from '@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf';
import semiBoldUrl from '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf';
import boldUrl from '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf';

const FONT_URLS = {
  'DMSans-Regular': regularUrl,
  'DMSans-Medium': mediumUrl,
  'DMSans-SemiBold': semiBoldUrl,
  'DMSans-Bold': boldUrl,
};

/** Registers the font families that the native projects link. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONT_URLS).map(
    ([family, url]) => new FontFace(family, `url("${url}")`),
  );
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.map(face => face.load()));
}
