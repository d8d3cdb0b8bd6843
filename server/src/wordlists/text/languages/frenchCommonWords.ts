/** Model-written, commonest first. The packaged French list lacks every word with a diacritic other than é. */
export const FRENCH_WORDS_WITH_DIACRITICS = `
  à ça être là où même très après déjà voilà sûr père mère peut-être tête frère problème arrêter prêt côté
  connaître dernière première français française près bientôt plutôt tôt garçon cœur sœur façon grâce âge
  fête hôtel dîner rêve manière lumière derrière pièce deuxième troisième arrêt drôle bête maître hôpital
  œil œuf âme rôle intérêt système scène succès règle siècle sûrement espèce paraître reconnaître empêcher
  contrôle enquête colère arrière bière gâteau goût coûter coût élève collègue collège vêtement fenêtre
  forêt île rivière château théâtre bâtiment boîte chaîne leçon reçu déçu modèle matière caractère accès
  progrès procès carrière frontière œuvre thème tâche côte honnête extrême entière chère complètement
  apparaître disparaître naître entraîner rêver pêche prêter prêtre poète planète kilomètre mètre
  bibliothèque fièvre lèvre pâte pâle brûler goûter dépêcher gêner mêler impôt diplôme août noël fidèle
  célèbre sévère sincère mystère ministère atmosphère phénomène régulièrement particulièrement soupçon
`
  .trim()
  .split(/\s+/);
