// Makes PDFs for the server that started it, until that hangs up or dies.
import { casePdf } from './document.js';

process.on('disconnect', () => process.exit());
process.on('message', async (gathered) => {
  const outcome = await casePdf(gathered).then(
    (pdf) => ({ pdf }),
    (error) => ({ error })
  );
  process.send(outcome);
});
