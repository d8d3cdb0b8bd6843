import exportMessages from './export.json';
import importMessages from './import.json';
import main from './main.json';
import plan from './plan.json';
import progress from './progress.json';
import quickSort from './quickSort.json';
import reminder from './reminder.json';
import shell from './shell.json';
import wordlists from './wordlists.json';

export default {
  ...main,
  import: importMessages,
  export: exportMessages,
  wordlists,
  plan,
  quickSort,
  progress,
  reminder,
  shell,
};
