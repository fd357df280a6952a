- id: philo-philosophy-life-card-01
  lessonId: philo-philosophy-life
  front: Ce este filosofia?
  back: Reflecția rațională și critică asupra problemelor fundamentale ale existenței, cunoașterii și valorilor.
- id: philo-philosophy-life-card-02
  lessonId: philo-philosophy-life
  front: Ce studiază axiologia?
  back: Valorile, cu natura și ierarhia lor.
- id: philo-philosophy-life-card-03
  lessonId: philo-philosophy-life
  front: Din ce se naște filosofia, după Platon și Aristotel?
  back: Din mirare.
- id: philo-philosophy-life-card-04
  lessonId: philo-philosophy-life
  front: Care sunt cele trei izvoare ale filosofării la Jaspers?
  back: Mirarea, îndoiala și trăirea situațiilor-limită.
- id: philo-philosophy-life-card-05
  lessonId: philo-philosophy-life
  front: În ce constă ironia socratică?
  back: Socrate se arată neștiutor și, prin întrebări, dezvăluie contradicțiile celui care crede că știe.
- id: philo-philosophy-life-card-06
  lessonId: philo-philosophy-life
  front: Ce reprezintă ieșirea din peșteră, în mitul lui Platon?
  back: Educația, ca trecere de la aparențe și opinii la cunoașterea Ideilor.
- id: philo-philosophy-life-card-07
  lessonId: philo-philosophy-life
  front: Ce rol are filosofia pentru Epicur și stoici?
  back: Este o terapie a sufletului, care îl eliberează de temeri și de pasiuni.
- id: philo-philosophy-life-card-08
  lessonId: philo-philosophy-life
  front: De ce este valoroasă incertitudinea filosofiei, după Russell?
  back: Ne deschide mintea către posibilități noi și ne eliberează de prejudecăți.
- id: philo-philosophy-life-card-09
  lessonId: philo-philosophy-life
  front: Ce le reproșează Marx filosofilor dinaintea sa?
  back: Că s-au mulțumit să interpreteze lumea, deși ea trebuie schimbată.
