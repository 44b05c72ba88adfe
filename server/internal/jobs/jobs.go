// Package jobs runs deferred and scheduled work on asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	enqueueTimeout = 500 * time.Millisecond
	tickRetention  = 5 * time.Minute
)

// EveryMinute is the most frequent schedule.
const EveryMinute = "* * * * *"

// Job is idempotent work that finds what is due in PostgreSQL, so a missed run loses nothing.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// Queue enqueues and runs jobs in one Redis namespace.
type Queue struct {
	redis     *redis.Client
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
}

// NewQueue returns a queue on an existing Redis client.
func NewQueue(client *redis.Client, namespace string, logger *slog.Logger) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), namespace: namespace, logger: logger}
}

// Trigger runs a job ahead of its schedule. Call it after commit.
// A failure is only logged, because the next scheduled run finds the same work.
func (queue *Queue) Trigger(ctx context.Context, jobName string) {
	queue.enqueue(ctx, jobName)
}

func (queue *Queue) enqueue(ctx context.Context, jobName string, options ...asynq.Option) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	options = append(options, asynq.Queue(queue.namespace), asynq.MaxRetry(3))
	_, err := queue.client.EnqueueContext(ctx, asynq.NewTask(jobName, nil), options...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		queue.logger.WarnContext(ctx, "enqueue failed", "job", jobName, "error", err)
	}
}

// Start runs the worker and the scheduler until the returned function is called.
func (queue *Queue) Start(ctx context.Context, definitions []Job) (stop func(), err error) {
	handlers := asynq.NewServeMux()
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range definitions {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		// Every replica enqueues the same task ID for a tick, so one of them runs it.
		_, err := scheduler.AddFunc(job.Schedule, func() {
			taskID := fmt.Sprintf("%s:%d", job.Name, time.Now().Round(time.Minute).Unix())
			queue.enqueue(ctx, job.Name, asynq.TaskID(taskID), asynq.Retention(tickRetention))
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
	}
	worker := asynq.NewServerFromRedisClient(queue.redis, asynq.Config{
		Queues:   map[string]int{queue.namespace: 1},
		LogLevel: asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			queue.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(handlers); err != nil {
		return nil, fmt.Errorf("start job worker: %w", err)
	}
	scheduler.Start()
	return func() {
		<-scheduler.Stop().Done()
		worker.Shutdown()
	}, nil
}
