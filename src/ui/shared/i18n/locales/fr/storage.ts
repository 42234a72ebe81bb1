export const storageText = {
  storage: {
    readFailed:
      'Lecture des données impossible pour le moment. Rien n’est supprimé : l’appli réessaie.',
    writeFailed:
      'Enregistrement impossible. Gardez l’appli ouverte et libérez de l’espace : il reprendra tout seul.',
    newerFormat:
      'Enregistrement impossible. Vos données viennent d’une version plus récente et sont intactes. Mettez l’appli à jour.',
    corrupt:
      'Des données endommagées ont été mises de côté. Vérifiez les équipes, les règles et le chrono d’un match avant de le reprendre.',
  },
};
