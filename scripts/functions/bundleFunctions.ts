import { build, type BuildOptions, context } from 'esbuild';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/poppins';

const SHARED_OPTIONS: BuildOptions = {
  bundle: true,
  tsconfig: 'tsconfig.json',
  logLevel: 'warning',
};

type BundlePaths = { entryPoint: string; outputDirectory: string };

function listBuildOptions({ entryPoint, outputDirectory }: BundlePaths): BuildOptions[] {
  const serverOptions: BuildOptions = {
    ...SHARED_OPTIONS,
    entryPoints: { index: entryPoint },
    outdir: outputDirectory,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: ['firebase-admin', 'firebase-functions'],
  };
  const signInPageOptions: BuildOptions = {
    ...SHARED_OPTIONS,
    entryPoints: {
      main: 'functions/signInPage/main.ts',
      styles: 'functions/signInPage/styles.css',
      logo: 'assets/icon-small.png',
      regular: `${FONT_DIRECTORY}/400Regular/Poppins_400Regular.ttf`,
      semibold: `${FONT_DIRECTORY}/600SemiBold/Poppins_600SemiBold.ttf`,
      bold: `${FONT_DIRECTORY}/700Bold/Poppins_700Bold.ttf`,
    },
    outdir: `${outputDirectory}/public`,
    target: 'es2020',
    minify: true,
    loader: { '.png': 'copy', '.ttf': 'copy' },
    external: ['?asset=*'],
  };
  return [serverOptions, signInPageOptions];
}

export async function bundleFunctions(paths: BundlePaths): Promise<void> {
  await Promise.all(listBuildOptions(paths).map((options) => build(options)));
}

/** Resolves after the first build, and rebuilds on each change until the process exits. */
export async function watchFunctions(paths: BundlePaths): Promise<void> {
  for (const options of listBuildOptions(paths)) {
    const buildContext = await context(options);
    await buildContext.rebuild();
    await buildContext.watch();
  }
}
