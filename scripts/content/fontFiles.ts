export const REGULAR_FONT_FILE =
  require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');

export const BOLD_FONT_FILE =
  require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');

export const ITALIC_FONT_FILE =
  require.resolve('@expo-google-fonts/poppins/400Regular_Italic/Poppins_400Regular_Italic.ttf');
