import {createApi} from './flow/api';
import {createClient} from './flow/client';
import {createPage} from './page/page';
import {createViewer, findMissingRequirement} from './viewer';

const client = createClient({api: createApi(), storage: localStorage});
const page = createPage(client);

const prepareViewer = async () => {
  const missingRequirement = await findMissingRequirement();
  if (missingRequirement) {
    page.showProblem(missingRequirement);
  } else {
    page.setViewer(await createViewer(client));
  }
};

client.startPolling();
prepareViewer().catch(error => {
  page.showProblem('loadFailed');
  throw error;
});
