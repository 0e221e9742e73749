import { checkAutolinking } from './autolinking';
import { checkBundles, checkHttpsRequirement } from './bundles';
import { checkNativeProjects } from './nativeProjects';
import { checkStoreListings } from './storeListings';

/** Each check returns one message for each problem that it finds. */
const CHECKS: Record<string, () => string[]> = {
  'Store listings are within their limits': checkStoreListings,
  'Native projects match app.config.ts': checkNativeProjects,
  'Native libraries autolink': checkAutolinking,
  'Production bundles require an HTTPS server address': checkHttpsRequirement,
  'Production bundles hold only production code': checkBundles,
};

for (const [title, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
