import { rmSync } from 'node:fs';
import { nodePorts } from '@/platform/node';
import { tempFolder } from '../support/journal';
import { checkPorts } from './suite';

let folder: string;
checkPorts(async () => nodePorts((folder = tempFolder())));
afterEach(() => rmSync(folder, { recursive: true }));
