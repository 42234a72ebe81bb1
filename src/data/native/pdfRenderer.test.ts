import { pdfModule } from '../../../test/nativeFakes/deviceModules';
import { flushNativeEvents, settleAfter } from '../../../test/nativeFakes/reactNative';
import { createPdfRenderer } from './pdfRenderer';

const HTML = '<h1>Falcons</h1>';
const PDF_PATH = '/cache/report.pdf';

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllTimers();
  pdfModule.convert.mockReset().mockResolvedValue({ filePath: PDF_PATH });
});

function stallNextConversion() {
  pdfModule.convert.mockReturnValueOnce(new Promise(() => {}));
}

it('instantiates the native module on the first render', async () => {
  jest.resetModules();
  const { instantiatePdfModule } = require('../../../test/nativeFakes/deviceModules');
  instantiatePdfModule.mockReturnValue(pdfModule);
  const renderer = require('./pdfRenderer').createPdfRenderer();
  expect(instantiatePdfModule).not.toHaveBeenCalled();
  await renderer.renderPdf(HTML);
  expect(instantiatePdfModule).toHaveBeenCalled();
});

it('renders on white A4 pages with 40 pt margins in the default directory', async () => {
  await createPdfRenderer().renderPdf(HTML);
  expect(pdfModule.convert).toHaveBeenCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
    padding: 40,
  });
});

it('runs one conversion at a time', async () => {
  const renderer = createPdfRenderer();
  stallNextConversion();
  renderer.renderPdf(HTML);
  renderer.renderPdf(HTML);
  await flushNativeEvents();
  expect(pdfModule.convert).toHaveBeenCalledTimes(1);
});

it('renders again after a conversion times out', async () => {
  const renderer = createPdfRenderer();
  stallNextConversion();
  await expect(settleAfter(renderer.renderPdf(HTML), 35_000)).rejects.toThrow('timed out');
  expect(await renderer.renderPdf(HTML)).toBe(PDF_PATH);
});
