// The entry point of the child process that convertImage starts for a large image.
import { encodeVariants } from './encodeVariants.js';

const [inputPath, outputDirectory] = process.argv.slice(2);
console.log(JSON.stringify(await encodeVariants(inputPath, outputDirectory)));
