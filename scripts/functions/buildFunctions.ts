import { bundleFunctions } from './bundleFunctions';

void bundleFunctions({ entryPoint: 'functions/src/index.ts', outputDirectory: 'functions/dist' });
