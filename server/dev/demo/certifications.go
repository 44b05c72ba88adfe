package demo

func (seed *seeder) seedCertifications() {} // UNIMPLEMENTED
